<resources>
    <string name="app_name">Fishing Chart</string>
</resources>

<resources>
    <string name="app_name">FishingChart</string>
</resources>

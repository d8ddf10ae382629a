import { PRIVACY_PATH, TERMS_PATH } from '@fishing-chart/core/api/terms';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

const LEGAL_PAGES = [
  { title: 'Terms of use', path: TERMS_PATH, icon: FileText },
  { title: 'Privacy', path: PRIVACY_PATH, icon: ShieldCheck },
];

function useOpenPage(): (path: string) => Promise<void> {
  const { links, network } = useDeviceStores().device;
  return (path) => links.openUrl(network.serverUrl + path);
}

export function LegalButtons() {
  const openPage = useOpenPage();
  return (
    <Row wrap gap="xs" style={styles.buttons}>
      {LEGAL_PAGES.map(({ title, path }) => (
        <Button key={path} variant="plain" label={title} onPress={() => openPage(path)} />
      ))}
    </Row>
  );
}

export function LegalRows() {
  const openPage = useOpenPage();
  return LEGAL_PAGES.map(({ title, path, icon }) => (
    <ListRow key={path} icon={icon} title={title} onPress={() => openPage(path)} />
  ));
}

const styles = StyleSheet.create({ buttons: { justifyContent: 'center' } });

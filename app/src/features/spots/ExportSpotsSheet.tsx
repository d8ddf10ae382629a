import type { Spot } from '@fishing-chart/core/api/spot';
import { writeMarksCsv } from '@fishing-chart/core/marks/write/csv';
import { writeMarksGpx } from '@fishing-chart/core/marks/write/gpx';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Table from 'lucide-react-native/icons/table';
import { useAccountStores } from '../../shell/storeContexts';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

const WRITERS = { gpx: writeMarksGpx, csv: writeMarksCsv };

interface ExportSpotsSheetProps {
  /** Names the sheet and the file: `all spots`, `3 spots` or a set's name. */
  subject: string;
  loadSpots: () => Promise<Spot[]>;
  onClose: () => void;
}

export function ExportSpotsSheet({ subject, loadSpots, onClose }: ExportSpotsSheetProps) {
  const { exporter } = useAccountStores();

  async function exportSpots(format: keyof typeof WRITERS) {
    await exporter.shareText(subject, format, WRITERS[format](await loadSpots()));
    onClose();
  }

  return (
    <Sheet title={`Export ${subject}`} layout="rows" onClose={onClose}>
      <ListRow
        icon={MapPinned}
        title="GPX"
        subtitle="For plotters and other chart apps"
        onPress={() => exportSpots('gpx')}
      />
      <ListRow
        icon={Table}
        title="CSV"
        subtitle="For spreadsheets"
        onPress={() => exportSpots('csv')}
      />
    </Sheet>
  );
}

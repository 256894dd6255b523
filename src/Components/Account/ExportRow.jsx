import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { ErrorNotice, ListRow, Notice } from '@/Components/Common';
import { useServices } from '@/hooks/useServices';
import { saveJsonFile } from '@/services/saveFile';
import { colors } from '@/theme';

export const EXPORT_FILE = 'tenleaf-family.json';

export function ExportRow() {
  const { api } = useServices();
  const exporting = useMutation({
    mutationFn: async () =>
      saveJsonFile(EXPORT_FILE, JSON.stringify(await api.exportFamily(), null, 2)),
  });
  return (
    <>
      <ListRow
        icon="download-outline"
        tone="sky"
        title="Export my family’s data"
        subtitle="A copy of everything we keep"
        right={exporting.isPending && <ActivityIndicator aria-hidden color={colors.mint} />}
        disabled={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      {exporting.isSuccess && <Notice plain tone="mint" message={`Exported as ${EXPORT_FILE}.`} />}
      <ErrorNotice plain error={exporting.error} />
    </>
  );
}

import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { DownloadNotice } from '../../components/photo/DownloadNotice';
import { SendSheet } from '../../components/photo/SendSheet';
import { SizedArea } from '../../components/photo/SizedArea';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useBottomInsets } from '../../components/useBottomInsets';
import { selectArrangement } from '../../domain/photos/comparison';
import type { PhotoPair } from '../../domain/photos/pairs';
import { useServiceContext } from '../../hooks/useServiceContext';
import { prepareComparison } from '../../services/send/prepareComparison';
import { GAP, GUTTER } from '../../theme/metrics';
import { ArrangedPair } from './ArrangedPair';
import { ComparisonSlider } from './ComparisonSlider';

const LAYOUTS = ['slider', 'sideBySide', 'stacked'] as const;

interface ComparisonProps {
  pair: PhotoPair;
}

export function Comparison({ pair }: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { edgeInset } = useBottomInsets();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('slider');
  const [isSending, setIsSending] = useState(false);
  const arrangement = layout === 'slider' ? selectArrangement(pair) : layout;

  return (
    <>
      <SizedArea>
        {(bounds) =>
          layout === 'slider' ? (
            <ComparisonSlider pair={pair} bounds={bounds} />
          ) : (
            <ArrangedPair pair={pair} arrangement={arrangement} bounds={bounds} />
          )
        }
      </SizedArea>
      <View style={[styles.controls, { paddingBottom: edgeInset }]}>
        <DownloadNotice key={pair.before.id} photo={pair.before} />
        <DownloadNotice key={pair.after.id} photo={pair.after} />
        <SegmentedControl
          label={t('compare.layouts.label')}
          segments={LAYOUTS.map((value) => ({ value, label: t(`compare.layouts.${value}`) }))}
          value={layout}
          onChange={setLayout}
        />
        <Button
          icon={Share}
          label={t('compare.send')}
          isLoading={isSending}
          onPress={() => setIsSending(true)}
        />
      </View>
      {isSending && (
        <SendSheet
          prepareFiles={(controls) => prepareComparison(context, pair, arrangement, controls)}
          onClose={() => setIsSending(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});

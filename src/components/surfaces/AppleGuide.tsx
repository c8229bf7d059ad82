import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../common/SegmentedControl';
import { SurfaceGuideCard } from './SurfaceGuideCard';

const DEVICES = ['iphone', 'watch'] as const;

const SURFACES_BY_DEVICE = {
  iphone: ['lockScreen', 'control', 'actionButton', 'homeScreen'],
  watch: ['watchApp', 'complication'],
} as const;

export function AppleGuide(): ReactNode {
  const { t } = useTranslation();
  const [device, setDevice] = useState<(typeof DEVICES)[number]>('iphone');

  return (
    <>
      <SegmentedControl
        label={t('surfaces.guide.device')}
        options={DEVICES.map((value) => ({ value, label: t(`surfaces.guide.devices.${value}`) }))}
        value={device}
        onChange={setDevice}
      />
      {SURFACES_BY_DEVICE[device].map((surface) => (
        <SurfaceGuideCard key={surface} surface={surface} />
      ))}
    </>
  );
}

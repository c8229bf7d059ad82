import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AppText } from '../../src/components/common/AppText';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { HintText } from '../../src/components/common/HintText';
import { AppleGuide } from '../../src/components/surfaces/AppleGuide';
import { SurfaceGuideCard } from '../../src/components/surfaces/SurfaceGuideCard';

const ANDROID_SURFACES = ['androidWidget', 'androidShortcut', 'hardwareKey'] as const;

export function QuickStartGuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('menu.routes.QuickStartGuide.label')}>
      <AppText>{t('surfaces.guide.introduction')}</AppText>
      {Platform.OS === 'android' ? (
        ANDROID_SURFACES.map((surface) => <SurfaceGuideCard key={surface} surface={surface} />)
      ) : (
        <AppleGuide />
      )}
      <HintText>{t('surfaces.guide.repeatedTaps')}</HintText>
    </DetailScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHeader } from '@/features/access/BrandHeader';
import { useServices } from '@/services/ServicesContext';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';

import { ReleaseNoteList } from './ReleaseNoteList';

interface ReleaseNotesScreenProps {
  items: string[];
  onClose: () => void;
}

/** The modal that opens once per version, after the PIN. */
export function ReleaseNotesScreen({ items, onClose }: ReleaseNotesScreenProps): ReactElement {
  const { t } = useTranslation(['releaseNotes', 'common']);
  const { version } = useServices().device.appInfo;
  useHardwareBack(onClose);
  return (
    <View role="dialog" aria-modal aria-label={t('title')} style={{ flex: 1 }}>
      <Screen>
        <BrandHeader title={t('title')} subtitle={t('version', { version })} />
        <ScrollContent>
          <Card>
            <ReleaseNoteList items={items} />
          </Card>
        </ScrollContent>
        <BottomBar>
          <Button label={t('common:buttons.continue')} onPress={onClose} />
        </BottomBar>
      </Screen>
    </View>
  );
}

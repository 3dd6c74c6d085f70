import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOfflineDataAge } from '@/features/offlineData/useOfflineDataAge';
import { ReleaseNotesSheet } from '@/features/releaseNotes/ReleaseNotesSheet';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Card } from '@/shared/components/Card';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { createStyles } from '@/shared/theme/createStyles';

import { ProfileCard } from './ProfileCard';
import { SettingRow } from './SettingRow';
import { SignOutButton } from './SignOutButton';
import { useAppearanceChoice, useLanguageChoice } from './useSettingChoices';

const HEADER_OVERLAP = 48;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation(['profile', 'releaseNotes']);
  const styles = useStyles();
  const { version } = useServices().device.appInfo;
  const languageChoice = useLanguageChoice();
  const appearanceChoice = useAppearanceChoice();
  const offlineDataAge = useOfflineDataAge();
  const [areNotesOpen, setAreNotesOpen] = useState(false);
  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} style={styles.header} />
      <View style={styles.body}>
        <ScrollContent contentContainerStyle={styles.content}>
          <ProfileCard />
          <Card padding="rows">
            <ListRow
              icon="lock-outline"
              title={t('changePin')}
              onPress={() => navigation.navigate('ChangePin')}
            />
            <SettingRow icon="translate" sheetHeight={224} {...languageChoice} />
            <SettingRow icon="theme-light-dark" sheetHeight={324} {...appearanceChoice} />
          </Card>
          <Card padding="rows">
            <ListRow
              icon="database-arrow-down-outline"
              title={t('offlineData')}
              value={offlineDataAge}
              onPress={() => navigation.navigate('OfflineData')}
            />
            <ListRow
              icon="star-four-points-outline"
              title={t('releaseNotes:title')}
              value={t('releaseNotes:version', { version })}
              onPress={() => setAreNotesOpen(true)}
            />
          </Card>
          <SignOutButton />
        </ScrollContent>
      </View>
      <ReleaseNotesSheet isOpen={areNotesOpen} onClose={() => setAreNotesOpen(false)} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingBottom: HEADER_OVERLAP + spacing.lg },
  body: { flex: 1, marginTop: -HEADER_OVERLAP },
  content: { paddingTop: 0 },
}));

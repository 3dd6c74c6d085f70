import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Inspection } from '@/domain/inspection';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { createStyles } from '@/shared/theme/createStyles';

import type { ConclusionSender } from './useSendConclusion';

interface SendBarProps {
  inspection: Inspection;
  sender: ConclusionSender;
}

export function SendBar({ inspection, sender }: SendBarProps): ReactElement {
  const { t } = useTranslation(['decision', 'sending', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { isWaitingForFix } = sender;
  const isSending = sender.phase !== 'idle';
  useAnnouncement(isWaitingForFix ? t('location.waiting') : null);
  return (
    <BottomBar>
      {isWaitingForFix && (
        <Banner
          tone="blue"
          icon="crosshairs-gps"
          title={t('location.waiting')}
          message={t('location.hint')}
        />
      )}
      <View style={styles.buttons}>
        {/* Cancel replaces Preview, so that a second tap on Send cannot hit it. */}
        {isWaitingForFix ? (
          <Button
            variant="neutral"
            label={t('common:buttons.cancel')}
            onPress={sender.cancelWaiting}
          />
        ) : (
          <Button
            variant="tonal"
            label={t('preview')}
            isDisabled={isSending}
            onPress={() => navigation.navigate('Report', { inspectionId: inspection.id })}
          />
        )}
        <Button
          icon="send"
          label={t(inspection.status === 'failed' ? 'sending:buttons.sendAgain' : 'send')}
          isLoading={isSending}
          onPress={() => void sender.sendConclusion()}
          style={styles.send}
        />
      </View>
    </BottomBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.md },
  send: { flex: 1 },
}));

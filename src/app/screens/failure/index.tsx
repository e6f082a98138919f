import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ActionButton} from '@lib/components/ActionButton';
import {EmptyState} from '@lib/components/EmptyState';
import {Screen, ScreenScrollView} from '@lib/components/Screen';
import {useAppStore} from '@lib/hooks/useAppStore';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

function FailureScreen({
  title,
  message,
  actionLabel,
  onAction,
}: FailureScreenProps): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <Screen>
      <View style={{height: top}} />
      <ScreenScrollView>
        <EmptyState
          badge="alert-outline"
          isLit={false}
          title={title}
          message={message}>
          <ActionButton label={actionLabel} icon="refresh" onPress={onAction} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Restart mounts the screens again; the store and any transfer keep running. */
export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FailureScreen
      title={t('app.crashTitle')}
      message={t('app.crashMessage')}
      actionLabel={t('app.restart')}
      onAction={resetErrorBoundary}
    />
  );
}

export function LoadFailedScreen(): ReactElement {
  const {t} = useTranslation();
  const loadStorage = useAppStore(state => state.loadStorage);
  return (
    <FailureScreen
      title={t('app.loadFailedTitle')}
      message={t('app.loadFailedMessage')}
      actionLabel={t('common.retry')}
      onAction={loadStorage}
    />
  );
}

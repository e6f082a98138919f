import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppDialog} from '@lib/components/AppDialog';

/** While mounted, asks before the header's, the gesture's or Android's Back. */
export function LeaveGuard(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(true, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <AppDialog
        title={t('firmware.leaveTitle')}
        message={t('firmware.leaveMessage')}
        confirmLabel={t('firmware.leave')}
        cancelLabel={t('firmware.stay')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}

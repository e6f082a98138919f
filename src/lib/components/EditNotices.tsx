import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {SettingGroup} from '@domain/settings';

import type {DraftState} from '../hooks/useDraft';
import {useLightValue} from '../hooks/useLight';
import {NoticeBanner} from './NoticeBanner';

interface EditNoticesProps {
  lightId: string;
  group: SettingGroup;
  draft: DraftState;
}

/** Says why a form shows values other than the light's. */
export function EditNotices({
  lightId,
  group,
  draft,
}: EditNoticesProps): ReactElement {
  const {t} = useTranslation();
  const {isError, refetch} = useLightValue(lightId, group);
  return (
    <>
      {isError && (
        <NoticeBanner
          tone="error"
          icon="alert-circle"
          title={t('settings.unreadableTitle')}
          message={t('settings.unreadableMessage')}
          action={{label: t('settings.readAgain'), onPress: refetch}}
        />
      )}
      {draft.isRestored && (
        <NoticeBanner
          tone="warning"
          icon="pencil-outline"
          title={t('settings.draftTitle')}
          message={t('settings.draftMessage')}
        />
      )}
    </>
  );
}

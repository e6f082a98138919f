import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Light, formatSerialTail} from '@domain/light';
import {formatModelName} from '@domain/models';
import {IconAction} from '@lib/components/IconAction';
import {OverflowMenu} from '@lib/components/OverflowMenu';
import {RenameLightDialog} from '@lib/components/RenameLightDialog';
import {joinDetails} from '@lib/format/text';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useIsLinkUp} from '@lib/hooks/useLight';
import {useReportedAction} from '@lib/hooks/useReportedAction';

import {ScreenHeader} from '../../../header';

export function OverviewHeader({light}: {light: Light}): ReactElement {
  const {t} = useTranslation();
  const [isRenaming, setIsRenaming] = useState(false);
  const isLinkUp = useIsLinkUp(light.id);
  const readSettings = useAppStore(state => state.readSettings);
  const setLightClock = useAppStore(state => state.setLightClock);
  const setClock = useReportedAction(setLightClock, 'overview.clockSet');
  const modelName = formatModelName(light.model);
  const title = light.nickname || modelName;
  const tail = formatSerialTail(light);
  const identity = light.nickname
    ? joinDetails(modelName, tail)
    : t('scan.serial', {tail});

  return (
    <ScreenHeader title={title} subtitle={joinDetails(identity, light.site)}>
      <IconAction
        icon="pencil-outline"
        label={t('common.rename')}
        onPress={() => setIsRenaming(true)}
      />
      <OverflowMenu
        label={t('common.moreActions', {name: title})}
        actions={[
          {
            label: t('overview.setClock'),
            icon: 'clock-outline',
            isDisabled: !isLinkUp,
            onPress: () => setClock.mutate(light.id),
          },
          {
            label: t('overview.readAgain'),
            icon: 'refresh',
            isDisabled: !isLinkUp,
            onPress: () => readSettings(light.id),
          },
        ]}
      />
      {isRenaming && (
        <RenameLightDialog light={light} onClose={() => setIsRenaming(false)} />
      )}
    </ScreenHeader>
  );
}

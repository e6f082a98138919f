import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLightValue} from '@lib/hooks/useLight';

import {useStackNavigation} from '../../../useStackNavigation';
import {OverviewTile, type OverviewTileProps} from './OverviewTile';

type TileIdentity = Pick<OverviewTileProps, 'icon' | 'title' | 'onPress'>;

/** An unreadable setting still opens, because a fresh value can repair it. */
function UnavailableTile({
  isPending,
  icon,
  title,
  onPress,
}: TileIdentity & {isPending: boolean}): ReactElement {
  const {t} = useTranslation();
  return isPending ? (
    <OverviewTile icon={icon} title={title} detail={t('overview.reading')} />
  ) : (
    <OverviewTile
      icon={icon}
      title={title}
      detail={t('overview.unreadable')}
      chip={{tone: 'error', label: t('overview.errorChip')}}
      onPress={onPress}
    />
  );
}

export function MotionTile({lightId}: {lightId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {isSuccess, isPending, data} = useLightValue(lightId, 'motion');
  const tile: TileIdentity = {
    icon: 'motion-sensor',
    title: t('settings.groups.motion'),
    onPress: () => navigation.navigate('Motion', {lightId}),
  };

  if (!isSuccess) {
    return <UnavailableTile {...tile} isPending={isPending} />;
  }
  return data.motionEnabled ? (
    <OverviewTile
      {...tile}
      detail={t('overview.motionHold', data)}
      chip={{tone: 'success', label: t('common.on')}}
    />
  ) : (
    <OverviewTile
      {...tile}
      detail={t('overview.motionKeptHold', data)}
      chip={{tone: 'neutral', label: t('common.off')}}
    />
  );
}

export function ThresholdsTile({lightId}: {lightId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {isSuccess, isPending, data} = useLightValue(lightId, 'ambient');
  const tile: TileIdentity = {
    icon: 'weather-sunset',
    title: t('settings.groups.ambient'),
    onPress: () => navigation.navigate('Thresholds', {lightId}),
  };

  return isSuccess ? (
    <OverviewTile {...tile} detail={t('overview.thresholds', data)} />
  ) : (
    <UnavailableTile {...tile} isPending={isPending} />
  );
}

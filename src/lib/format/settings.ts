import type {TFunction} from 'i18next';

import {
  type Interval,
  REFERENCE_NIGHT,
  formatClockTime,
  resolveSegment,
} from '@domain/nightAxis';
import {getPreset} from '@domain/presets';
import type {Segment} from '@domain/segment';
import type {
  ProfileSettings,
  SettingGroup,
  SettingGroups,
} from '@domain/settings';

import {joinDetails} from './text';
import {formatMinutes} from './units';

export function formatInterval({startMin, endMin}: Interval): string {
  return `${formatClockTime(startMin)}–${formatClockTime(endMin)}`;
}

/** Returns text such as "At dusk" or "2 h before dawn". */
export function formatSegmentStart(t: TFunction, segment: Segment): string {
  const anchor =
    segment.anchor === 'clock'
      ? (segment.clockTime ?? t('schedule.unsetTime'))
      : t(`schedule.anchorInSentence.${segment.anchor}`);
  if (segment.offsetMin === 0) {
    return t('schedule.startAt', {anchor});
  }
  const offset = formatMinutes(t, Math.abs(segment.offsetMin));
  return segment.offsetMin < 0
    ? t('schedule.startBefore', {anchor, offset})
    : t('schedule.startAfter', {anchor, offset});
}

/** Returns text such as "18:00–23:00 · 5 h", for the reference night. */
export function formatSegmentPeriod(t: TFunction, segment: Segment): string {
  const interval = resolveSegment(segment, REFERENCE_NIGHT);
  return joinDetails(
    interval && formatInterval(interval),
    formatMinutes(t, segment.durationMin),
  );
}

export function formatProfileName(
  t: TFunction,
  profile: ProfileSettings,
): string {
  return profile.profileKind === 'preset'
    ? getPreset(profile.presetId).name
    : t('profile.scheduleName', {count: profile.schedule.length});
}

function formatSegment(t: TFunction, segment: Segment): string {
  return t('settings.segmentSummary', {
    start: formatSegmentStart(t, segment),
    percent: segment.brightnessPct,
    duration: formatMinutes(t, segment.durationMin),
  });
}

const GROUP_FORMATTERS: {
  [G in SettingGroup]: (t: TFunction, value: SettingGroups[G]) => string;
} = {
  profile: (t, profile) =>
    profile.profileKind === 'preset'
      ? t('settings.presetSummary', {
          presetId: profile.presetId,
          name: formatProfileName(t, profile),
        })
      : profile.schedule.map(segment => formatSegment(t, segment)).join('\n'),
  motion: (t, motion) =>
    motion.motionEnabled
      ? t('settings.motionOnSummary', motion)
      : t('settings.motionOffSummary', motion),
  ambient: (t, ambient) => t('settings.ambientSummary', ambient),
};

/** Describes every value of the group; a schedule takes one line per segment. */
export function formatSettingGroup<G extends SettingGroup>(
  t: TFunction,
  group: G,
  value: SettingGroups[G],
): string {
  return GROUP_FORMATTERS[group](t, value);
}

export function formatGroupList(
  t: TFunction,
  groups: readonly SettingGroup[],
): string {
  return groups.map(group => t(`settings.groups.${group}`)).join(', ');
}

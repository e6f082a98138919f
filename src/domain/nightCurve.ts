import {
  type Interval,
  type Night,
  containsMinute,
  resolveSegment,
} from './nightAxis';
import {getPreset} from './presets';
import type {Segment} from './segment';
import type {ProfileSettings} from './settings';

interface CurveStep extends Interval {
  brightnessPct: number;
}

function buildPresetCurve(presetId: number, night: Night): CurveStep[] {
  const points = getPreset(presetId)
    .curve.map(({minuteFromDusk, pct}) => ({
      startMin: night.duskMin + minuteFromDusk,
      brightnessPct: pct,
    }))
    .filter(({startMin}) => startMin < night.dawnMin);
  return points.map((point, index) => ({
    ...point,
    endMin: points[index + 1]?.startMin ?? night.dawnMin,
  }));
}

/** In an overlap the later segment in the list wins; a gap has brightness 0. */
function buildScheduleCurve(segments: Segment[], night: Night): CurveStep[] {
  const segmentSteps = segments.flatMap(segment => {
    const interval = resolveSegment(segment, night);
    return interval ? {...interval, brightnessPct: segment.brightnessPct} : [];
  });
  const curve: CurveStep[] = [];
  for (let minute = night.duskMin; minute < night.dawnMin; minute += 1) {
    const brightnessPct =
      segmentSteps.findLast(step => containsMinute(step, minute))
        ?.brightnessPct ?? 0;
    const lastStep = curve.at(-1);
    if (lastStep?.brightnessPct === brightnessPct) {
      lastStep.endMin = minute + 1;
    } else {
      curve.push({startMin: minute, endMin: minute + 1, brightnessPct});
    }
  }
  return curve;
}

/** Returns contiguous brightness steps from dusk to dawn of `night`. */
export function buildNightCurve(
  profile: ProfileSettings,
  night: Night,
): CurveStep[] {
  return profile.profileKind === 'preset'
    ? buildPresetCurve(profile.presetId, night)
    : buildScheduleCurve(profile.schedule, night);
}

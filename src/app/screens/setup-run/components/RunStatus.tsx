import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {isRadioProblem} from '@api/light/scanController';
import {formatPatternName} from '@domain/namePattern';
import {AppText} from '@lib/components/AppText';
import {ErrorBanner} from '@lib/components/ErrorBanner';
import {LargeReadout} from '@lib/components/LargeReadout';
import {MiniNightGraph} from '@lib/components/MiniNightGraph';
import {NoticeBanner} from '@lib/components/NoticeBanner';
import {Row} from '@lib/components/Row';
import {CardStack} from '@lib/components/Screen';
import {SurfaceCard} from '@lib/components/SurfaceCard';
import {useAnnouncement} from '@lib/hooks/useAnnouncement';
import {useAppStore} from '@lib/hooks/useAppStore';
import {
  type SetupRun,
  countRows,
  countUnfinishedRows,
  findNameIndex,
} from '@store/setup/setupRun';

/** Narrower windows have no room for the graph beside the count. */
const MIN_WIDTH_FOR_GRAPH = 380;

interface RunStatusProps {
  run: SetupRun;
  isRunning: boolean;
}

function RunOutcome({run}: {run: SetupRun}): ReactElement {
  const {t} = useTranslation();
  const count = countUnfinishedRows(run);
  if (count > 0) {
    return (
      <NoticeBanner
        tone="error"
        icon="alert-circle"
        title={t('setup.unfinished', {count})}
      />
    );
  }
  return countRows(run, 'verified') > 0 ? (
    <NoticeBanner
      tone="success"
      icon="check-circle"
      title={t('setup.allVerified')}
    />
  ) : (
    <NoticeBanner
      tone="neutral"
      icon="information-outline"
      title={t('setup.noneChosen')}
    />
  );
}

function RunHint({run, isRunning}: RunStatusProps): ReactElement {
  const {t} = useTranslation();
  const radioStatus = useAppStore(state => state.radioStatus);
  const savedLights = useAppStore(state => state.savedLights);

  if (!isRunning) {
    return (
      <NoticeBanner
        tone="warning"
        icon="pause-circle-outline"
        title={t('setup.pausedTitle')}
        message={t('setup.pausedMessage')}
      />
    );
  }
  if (isRadioProblem(radioStatus)) {
    return <ErrorBanner title={t('setup.noRadio')} errorCode={radioStatus} />;
  }
  return (
    <NoticeBanner
      tone="warning"
      icon="walk"
      title={run.isReturnVisit ? t('setup.returnHint') : t('setup.walkHint')}
      message={
        run.namePattern &&
        t('setup.nextNameHint', {
          name: formatPatternName(
            run.namePattern,
            findNameIndex(run, savedLights),
          ),
        })
      }
    />
  );
}

export function RunStatus({run, isRunning}: RunStatusProps): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const count = countRows(run, 'verified');
  const unit = t('setup.verifiedCount', {count});
  useAnnouncement(`${count} ${unit}`);

  return (
    <CardStack>
      <SurfaceCard variant="panel" accessible>
        <AppText color="panelCaption">
          {t('templates.caption', {name: run.template.name})}
        </AppText>
        <Row gap="xs" isSpread>
          <LargeReadout value={count} unit={unit} />
          {width / fontScale >= MIN_WIDTH_FOR_GRAPH && (
            <MiniNightGraph profile={run.template.settings} />
          )}
        </Row>
      </SurfaceCard>
      {run.isFinished ? (
        <RunOutcome run={run} />
      ) : (
        <RunHint run={run} isRunning={isRunning} />
      )}
    </CardStack>
  );
}

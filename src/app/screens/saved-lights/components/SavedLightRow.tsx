import {type ReactElement, memo} from 'react';
import {useTranslation} from 'react-i18next';

import type {Light} from '@domain/light';
import {formatModelName} from '@domain/models';
import {AppText} from '@lib/components/AppText';
import {EditableRow} from '@lib/components/EditableRow';
import {ModelGlyph} from '@lib/components/ModelGlyph';
import {Row, RowBody} from '@lib/components/Row';
import {StatusChip} from '@lib/components/StatusChip';
import {formatRecentDate} from '@lib/format/dates';
import {joinDetails} from '@lib/format/text';
import {useAppStore} from '@lib/hooks/useAppStore';
import {useIsLinkUp} from '@lib/hooks/useLight';
import {selectAvailableUpdate} from '@store/firmwareSelectors';

import {useOpenSavedLight} from '../../../useOpenSavedLight';

interface SavedLightRowProps {
  light: Light;
  name: string;
  onRename: (light: Light) => void;
  onDelete: (light: Light) => void;
}

export const SavedLightRow = memo(function SavedLightRow({
  light,
  name,
  onRename,
  onDelete,
}: SavedLightRowProps): ReactElement {
  const {t} = useTranslation();
  const openSavedLight = useOpenSavedLight();
  const isConnected = useIsLinkUp(light.id);
  const update = useAppStore(state => selectAvailableUpdate(state, light));

  return (
    <EditableRow
      name={name}
      onPress={() => openSavedLight(light.id)}
      onRename={() => onRename(light)}
      onDelete={() => onDelete(light)}>
      <ModelGlyph model={light.model} />
      <RowBody>
        <Row gap="sm" canWrap>
          <AppText variant="titleMedium">{name}</AppText>
          {isConnected && (
            <StatusChip tone="success" label={t('app.connectedLight')} />
          )}
          {update && (
            <StatusChip tone="warning" label={t('firmware.updateChip')} />
          )}
        </Row>
        <AppText color="onSurfaceVariant">
          {joinDetails(
            light.nickname && formatModelName(light.model),
            formatRecentDate(t, light.lastConnectedAt),
          )}
        </AppText>
      </RowBody>
    </EditableRow>
  );
});

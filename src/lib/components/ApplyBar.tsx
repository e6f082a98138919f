import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {SettingsWrite} from '../hooks/useApplySettings';
import type {DraftState} from '../hooks/useDraft';
import {useIsLinkUp} from '../hooks/useLight';
import {BarButton, BottomBar} from './BottomBar';

interface DiscardButtonProps {
  draft: DraftState;
  write: SettingsWrite;
}

export function DiscardButton({
  draft,
  write,
}: DiscardButtonProps): ReactElement {
  const {t} = useTranslation();
  return (
    <BarButton
      variant="text"
      label={t('settings.discard')}
      isDisabled={!draft.values || write.isPending}
      onPress={() => {
        draft.discard();
        write.clearResult();
      }}
    />
  );
}

interface ApplyBarProps {
  lightId: string;
  write: SettingsWrite;
  /** Null while there is nothing valid to apply. */
  onApply: (() => void) | null;
  /** The secondary action. It makes room for the wider label during a write. */
  children?: ReactNode;
}

export function ApplyBar({
  lightId,
  write,
  onApply,
  children,
}: ApplyBarProps): ReactElement {
  const {t} = useTranslation();
  const isLinkUp = useIsLinkUp(lightId);
  return (
    <BottomBar>
      {!write.isPending && children}
      <BarButton
        label={write.isPending ? t('settings.applying') : t('settings.apply')}
        isBusy={write.isPending}
        isDisabled={!onApply || !isLinkUp}
        onPress={() => {
          Keyboard.dismiss();
          onApply?.();
        }}
      />
    </BottomBar>
  );
}

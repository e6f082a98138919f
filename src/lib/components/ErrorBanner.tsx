import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ErrorCode} from '@api/errors';

import {NoticeBanner} from './NoticeBanner';

interface ErrorBannerProps {
  /** Says what failed. The text for `errorCode` says why. */
  title: string;
  errorCode: ErrorCode;
  onRetry?: (() => void) | null;
}

export function ErrorBanner({
  title,
  errorCode,
  onRetry,
}: ErrorBannerProps): ReactElement {
  const {t} = useTranslation();
  return (
    <NoticeBanner
      tone="error"
      icon="alert-circle"
      title={title}
      message={t(`errors.${errorCode}`)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

/** Closes after `onConfirm`, unless that resolves to `{ isOk: false }`. */
export function ConfirmDialog({ confirmLabel, cancelLabel, isDestructive, onConfirm, onClose, ...dialogProps }) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);

  async function handleConfirm() {
    setIsPending(true);
    try {
      const result = await onConfirm();
      if (result?.isOk !== false) onClose();
    } finally {
      setIsPending(false);
    }
  }

  const actions = [
    {
      label: confirmLabel,
      variant: isDestructive ? 'danger' : 'primary',
      isLoading: isPending,
      onPress: handleConfirm,
    },
    { label: cancelLabel ?? t('cancel'), variant: 'ghost', onPress: onClose },
  ];
  return <Dialog actions={actions} onClose={onClose} {...dialogProps} />;
}

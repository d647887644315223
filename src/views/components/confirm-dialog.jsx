import { Dialog } from '#views/components/dialog.jsx'

export function ConfirmDialog ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = false, onConfirm, onCancel }) {
  const actions = [
    { label: cancelLabel, onPress: () => onCancel() },
    { label: confirmLabel, variant: isDestructive ? 'danger' : 'accent', onPress: () => onConfirm() }
  ]
  return <Dialog title={title} message={message} actions={actions} onDismiss={() => onCancel()} />
}

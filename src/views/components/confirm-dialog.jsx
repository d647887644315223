import { Dialog } from '#views/components/dialog.jsx'

/** Confirms an action that destroys something. */
export function ConfirmDialog ({ title, message, confirmLabel, onConfirm, onCancel }) {
  const actions = [
    { label: 'Cancel', onPress: () => onCancel() },
    { label: confirmLabel, variant: 'danger', onPress: () => onConfirm() }
  ]
  return <Dialog title={title} message={message} actions={actions} onDismiss={() => onCancel()} />
}

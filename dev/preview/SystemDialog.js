import {usePreviewStore} from './previewStore';

/** Replaces a system screen. `fields` maps labels to text; `file` is offered for download, and shown if `isEmbedded`. */
export function showSystemDialog({title, file, fields = {}, isEmbedded = false}) {
  const fileUrl = file && URL.createObjectURL(file);
  usePreviewStore.setState({systemDialog: {title, fields, isEmbedded, fileName: file?.name, fileUrl}});
}

function openModal(dialogElement) {
  dialogElement?.showModal();
}

export function SystemDialog() {
  const systemDialog = usePreviewStore((state) => state.systemDialog);
  if (!systemDialog) {
    return null;
  }
  const {title, fields, isEmbedded, fileName, fileUrl} = systemDialog;

  function handleClose() {
    URL.revokeObjectURL(fileUrl);
    usePreviewStore.setState({systemDialog: null});
  }

  return (
    <dialog key={fileUrl} ref={openModal} aria-labelledby="system-dialog-title" onClose={handleClose}>
      <h2 id="system-dialog-title">{title}</h2>
      {Object.entries(fields).map(([label, text]) => (
        <dl key={label}>
          <dt>{label}</dt>
          <dd>{text}</dd>
        </dl>
      ))}
      {fileUrl && (
        <p>
          <a href={fileUrl} download={fileName}>
            {fileName}
          </a>
        </p>
      )}
      {isEmbedded && <iframe title={fileName} src={fileUrl} />}
      <form method="dialog">
        <button>Close</button>
      </form>
    </dialog>
  );
}

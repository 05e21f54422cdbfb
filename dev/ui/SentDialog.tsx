import { recordSentItem, type SentItem } from '../device/outbox';
import { downloadFile } from '../standIns/downloads';
import { showDialog } from './showDialog';

export const TARGET_TITLES: Record<SentItem['target'], string> = {
  shareSheet: 'Share sheet',
  whatsApp: 'WhatsApp',
  browser: 'Browser',
  appSettings: 'App settings',
  playStore: 'Play Store',
};

/** Records `item`, and shows it until the user returns to the app. */
export async function sendToOtherApp(item: SentItem): Promise<void> {
  recordSentItem(item);
  await showDialog({
    title: TARGET_TITLES[item.target],
    closeLabel: 'Done',
    renderBody: () => <SentContent {...item} />,
  });
}

function SentContent({ target, text, files }: SentItem) {
  if (target === 'appSettings') return <p>Change permissions in the dev panel (F2).</p>;
  if (target === 'playStore') {
    return <p>The listing of {text === 'app' ? 'Form Naap' : 'Android System WebView'}.</p>;
  }
  if (target === 'browser') {
    return (
      <a className="quote" href={text} target="_blank" rel="noreferrer">
        {text}
      </a>
    );
  }
  if (text !== undefined) return <p className="quote">{text}</p>;
  return (
    <ul>
      {files.map(({ uri, name, mime, sizeBytes }) => (
        <li key={uri}>
          <span>
            <strong>{name}</strong>
            <small>
              {mime} · {sizeBytes.toLocaleString('en')} bytes
            </small>
          </span>
          <button className="text" onClick={() => downloadFile(uri)}>
            Download
          </button>
        </li>
      ))}
    </ul>
  );
}

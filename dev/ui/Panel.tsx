import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';

import { AD_MODES } from '../ads/createFakeAdService';
import { pressBack } from '../device/backButton';
import { stageLaunchFiles, type LaunchKind } from '../device/launchFiles';
import { useOutbox } from '../device/outbox';
import {
  DEVICE_ROOT,
  DOWNLOADS_DIRECTORY,
  listFiles,
  removeDirectory,
  type DeviceFile,
} from '../device/storage';
import { getSwitches, setSwitches, useSwitches, type Switches } from '../device/switches';
import { downloadEvents, downloadFile } from '../standIns/downloads';
import { killEngine } from '../standIns/EngineHost';
import { sendShare } from '../standIns/intake';
import { findPanelContainer } from './phoneFrame';
import { chooseFiles } from './PickerDialog';
import { TARGET_TITLES } from './SentDialog';
import { showDialog } from './showDialog';

type Toggle = Exclude<keyof Switches, 'ads'>;

const TOGGLE_LABELS: Record<Toggle, string> = {
  isOffline: 'Offline',
  isStorageFull: 'Storage full',
  isCameraDenied: 'Camera denied',
  isStorageDenied: 'Storage denied',
  isCameraUnavailable: 'No camera',
  isScannerUnavailable: 'No scanner',
  isBarcodeScannerUnavailable: 'No barcode reader',
  isOcrFailing: 'OCR fails',
  isWhatsAppMissing: 'No WhatsApp',
  isBrowserMissing: 'No browser',
};

/** Shows the panel beside the phone frame. Without a frame, F2 or the hash `#panel` opens it. */
export function mountPanel(): void {
  const container = findPanelContainer();
  if (container) {
    const element = container.ownerDocument.createElement('div');
    container.replaceChildren(element);
    createRoot(element).render(
      <>
        <h2>Dev panel</h2>
        <p>Controls the stand-in phone. Not part of the app.</p>
        <Panel />
      </>,
    );
  }
  addEventListener('keydown', (event) => event.key === 'F2' && showPanelDialog());
  addEventListener('hashchange', showPanelDialogForHash);
  showPanelDialogForHash();
}

function showPanelDialogForHash(): void {
  if (location.hash !== '#panel') return;
  history.replaceState(null, '', location.pathname);
  showPanelDialog();
}

function showPanelDialog(): void {
  void showDialog<void>({
    title: 'Dev panel',
    closeLabel: 'Done',
    renderBody: (close) => <Panel onAction={close} />,
  });
}

const restartApp = () => location.reload();

const chooseSharedFiles = () =>
  chooseFiles({ title: 'Share with Form Naap', kinds: ['image', 'pdf'], multiple: true });

async function shareWhileRunning(): Promise<void> {
  const files = await chooseSharedFiles();
  if (files.length > 0) await sendShare(files);
}

async function restartWithFiles(kind: LaunchKind, files: File[]): Promise<void> {
  if (files.length === 0) return;
  await stageLaunchFiles(kind, files);
  restartApp();
}

async function erasePhone(): Promise<void> {
  if (!confirm('Erase every file, record and switch in this preview?')) return;
  await removeDirectory(DEVICE_ROOT);
  localStorage.clear();
  sessionStorage.clear();
  restartApp();
}

const ACTIONS: Record<string, () => unknown> = {
  'Hardware Back': pressBack,
  'Restart app': restartApp,
  'Share in, running': shareWhileRunning,
  'Share in, cold start': async () => restartWithFiles('share', await chooseSharedFiles()),
  'Kill the engine': killEngine,
  'Erase phone': erasePhone,
};

function setAdMode(ads: Switches['ads']): void {
  const needsRestart = (ads === 'none') !== (getSwitches().ads === 'none');
  setSwitches({ ads });
  if (needsRestart) restartApp();
}

function Panel({ onAction }: { onAction?(): void }) {
  const switches = useSwitches();
  return (
    <>
      <h3>Actions</h3>
      <div className="columns">
        {Object.entries(ACTIONS).map(([label, runAction]) => (
          <button
            key={label}
            onClick={() => {
              onAction?.();
              runAction();
            }}
          >
            {label}
          </button>
        ))}
      </div>
      <h3>Conditions</h3>
      <div className="columns">
        {(Object.keys(TOGGLE_LABELS) as Toggle[]).map((name) => (
          <label key={name} className="toggle">
            <input
              type="checkbox"
              checked={switches[name]}
              onChange={(event) => setSwitches({ [name]: event.target.checked })}
            />
            {TOGGLE_LABELS[name]}
          </label>
        ))}
      </div>
      <h3>Ads</h3>
      <div className="segments">
        {([...AD_MODES, 'none'] as const).map((mode) => (
          <button key={mode} aria-pressed={switches.ads === mode} onClick={() => setAdMode(mode)}>
            {mode}
          </button>
        ))}
      </div>
      <h3>Downloads</h3>
      <DownloadList />
      <h3>Sent to other apps</h3>
      <SentList />
    </>
  );
}

function DownloadList() {
  const [files, setFiles] = useState<DeviceFile[]>([]);
  useEffect(() => {
    const loadFiles = () => void listFiles(DOWNLOADS_DIRECTORY).then(setFiles);
    loadFiles();
    downloadEvents.addEventListener('save', loadFiles);
    return () => downloadEvents.removeEventListener('save', loadFiles);
  }, []);

  if (files.length === 0) return <p>Nothing saved yet.</p>;
  return (
    <ul>
      {files.map(({ uri, path }) => (
        <li key={uri}>
          <span>{path}</span>
          <button className="text" onClick={() => downloadFile(uri)}>
            Download
          </button>
        </li>
      ))}
    </ul>
  );
}

function SentList() {
  const { items } = useOutbox();
  if (items.length === 0) return <p>Nothing sent yet.</p>;
  return (
    <ul>
      {items.map(({ target, text, files }, index) => (
        <li key={index}>
          <span>
            <strong>{TARGET_TITLES[target]}</strong>
            <small>{text ?? files.map((file) => file.name).join(', ')}</small>
          </span>
        </li>
      ))}
    </ul>
  );
}

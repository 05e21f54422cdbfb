import { render } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';

import { EngineHost } from '@/adapters/EngineHost';
import type { EngineHostHandle } from '@/services/engineHost';

const PAGE_URI = 'file:///data/user/0/com.formnaap.app/cache/ExponentAsset-1a2b.html';

interface WebViewProps {
  ref: Ref<EngineHostHandle>;
  onShouldStartLoadWithRequest(request: { url: string }): boolean;
  onMessage(event: { nativeEvent: { data: string } }): void;
  onError(): void;
  onRenderProcessGone(): void;
}

const mockCopyAsset = jest.fn();
const mockPostMessage = jest.fn();
let mockWebViewProps: WebViewProps;

jest.mock('@/assets/engine.html', () => 1);

// As in Asset.ts, fromModule returns a shared instance, and an instance copies its file only once.
jest.mock('expo-asset', () => {
  class Asset {
    static fromModule = () => sharedAsset;
    localUri: string | null = null;
    async downloadAsync() {
      this.localUri ??= await mockCopyAsset();
      return this;
    }
  }
  const sharedAsset: Asset = new Asset();
  return { Asset };
});

jest.mock('react-native-webview', () => ({
  WebView(props: WebViewProps) {
    mockWebViewProps = props;
    jest
      .requireActual('react')
      .useImperativeHandle(props.ref, () => ({ postMessage: mockPostMessage }));
    return null;
  },
}));

async function renderHost() {
  const props = { ref: createRef<EngineHostHandle>(), onMessage: jest.fn(), onCrash: jest.fn() };
  await render(<EngineHost {...props} />);
  return props;
}

beforeEach(() => {
  mockCopyAsset.mockReset().mockResolvedValue(PAGE_URI);
});

test('EngineHost loads the cached page with file access but not universal access', async () => {
  await renderHost();
  expect(mockWebViewProps).toMatchObject({
    source: { uri: PAGE_URI },
    allowFileAccess: true,
    allowFileAccessFromFileURLs: true,
  });
  expect(mockWebViewProps).not.toHaveProperty('allowUniversalAccessFromFileURLs');
});

test('EngineHost restores the cached page on each mount', async () => {
  await renderHost();
  await renderHost();
  expect(mockCopyAsset).toHaveBeenCalledTimes(2);
});

test.each(['https://example.com/', 'file:///data/other.html'])(
  'EngineHost refuses navigation to %s',
  async (url) => {
    await renderHost();
    expect(mockWebViewProps.onShouldStartLoadWithRequest({ url })).toBe(false);
  },
);

test('EngineHost posts a message to the page', async () => {
  const { ref } = await renderHost();
  ref.current?.postMessage('request');
  expect(mockPostMessage).toHaveBeenCalledWith('request');
});

test('EngineHost reports a message from the page', async () => {
  const { onMessage } = await renderHost();
  mockWebViewProps.onMessage({ nativeEvent: { data: 'response' } });
  expect(onMessage).toHaveBeenCalledWith('response');
});

test.each(['onError', 'onRenderProcessGone'] as const)(
  'EngineHost reports %s as a crash',
  async (event) => {
    const { onCrash } = await renderHost();
    mockWebViewProps[event]();
    expect(onCrash).toHaveBeenCalledTimes(1);
  },
);

test('EngineHost reports a page that cannot be copied as a crash', async () => {
  mockCopyAsset.mockRejectedValue(new Error('Unable to download asset from url: assets_engine'));
  const { onCrash } = await renderHost();
  expect(onCrash).toHaveBeenCalledTimes(1);
});

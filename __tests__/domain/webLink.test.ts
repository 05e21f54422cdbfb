import { parseWebLink } from '@/domain/webLink';

test.each([
  ['https://example.com/a?b=c', 'example.com'],
  [' http://Example.com:8080 ', 'example.com'],
  ['https://bank.example@other.example/login', 'other.example'],
  ['https://example.com/?next=me@other.example', 'example.com'],
  ['https://उदाहरण.भारत/', 'उदाहरण.भारत'],
])('parseWebLink reads the host of %s', (text, host) => {
  expect(parseWebLink(text)?.host).toBe(host);
});

test('parseWebLink lower-cases the scheme and keeps the path', () => {
  expect(parseWebLink('HTTPS://EXAMPLE.COM/A1')?.url).toBe('https://EXAMPLE.COM/A1');
});

test.each([
  'upi://pay?pa=name@bank',
  'javascript:void(0)',
  'tel:100',
  'example.com',
  'https://',
  'https://example.com and more text',
  'https://other.example\\@bank.example',
  'https://\u202eexample.com',
])('parseWebLink rejects %s', (text) => {
  expect(parseWebLink(text)).toBeUndefined();
});

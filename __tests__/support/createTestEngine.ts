// The real engine, in the test's own process, over file:// URIs.
export { createNodeEngine as createTestEngine } from '@/scripts/engine/nodeEngine';

export { SnapshotScreen as default } from '@/src/components/snapshots/SnapshotScreen';

export { SnapshotListScreen as default } from '@/src/components/snapshots/SnapshotListScreen';

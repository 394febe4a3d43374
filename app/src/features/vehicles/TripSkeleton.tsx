import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../ui';
import { TripRowLayout } from './TripRowLayout';

const ROW_COUNT = 8;

export function TripSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <TripRowLayout
          key={index}
          time={<SkeletonBlock width={40} height={16} />}
          marker={<SkeletonBlock width={13} height={13} />}
        >
          <SkeletonBlock width={index % 2 === 0 ? '60%' : '45%'} height={16} />
        </TripRowLayout>
      ))}
    </Skeleton>
  );
}

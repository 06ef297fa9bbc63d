import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';
import { Skeleton } from './Skeleton';

function SkeletonLines({ widths }) {
  return (
    <Column fill gap={10}>
      {widths.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </Column>
  );
}

function ThumbnailSkeleton() {
  return (
    <Card isPadded={false}>
      <Row gap={12}>
        <Skeleton width="32%" height={112} radius={0} />
        <SkeletonLines widths={['75%', '55%', '35%']} />
      </Row>
    </Card>
  );
}

function RowSkeleton({ children }) {
  return (
    <Card>
      <Row gap={12}>
        <Skeleton width={40} height={40} radius={20} />
        <SkeletonLines widths={['60%', '35%']} />
      </Row>
      {children}
    </Card>
  );
}

function TextSkeleton() {
  return (
    <RowSkeleton>
      <Skeleton />
      <Skeleton width="70%" />
    </RowSkeleton>
  );
}

function PhotoSkeleton() {
  return (
    <RowSkeleton>
      <Skeleton height={200} radius={12} />
    </RowSkeleton>
  );
}

const SHAPES = {
  thumbnail: ThumbnailSkeleton,
  row: RowSkeleton,
  text: TextSkeleton,
  photo: PhotoSkeleton,
};

/** @param {{ shape?: keyof typeof SHAPES, count?: number, isPadded?: boolean }} props */
export function SkeletonList({ shape = 'row', count = 5, isPadded = true }) {
  const { t } = useTranslation();
  const Shape = SHAPES[shape];
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t('loading')}
      gap={12}
      style={isPadded && styles.padded}
    >
      {Array.from({ length: count }, (_value, index) => (
        <Shape key={index} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  padded: { flex: 1, overflow: 'hidden', paddingHorizontal: 16, paddingTop: 12 },
});

import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Picture } from '@/components/ui/Picture';
import { draftFileUri } from '@/services/draftFiles';
import { FILL } from './PostImages';

export function DraftPicture({ path, label }: { path: string; label: string }): ReactNode {
  const { data: uri } = useQuery({
    queryKey: ['draft-file', path],
    queryFn: () => draftFileUri(path),
    staleTime: 'static',
  });
  return uri ? <Picture url={uri} label={label} cachePolicy="none" style={FILL} /> : null;
}

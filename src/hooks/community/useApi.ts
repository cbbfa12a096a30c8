import { useState } from 'react';

import type { ApiClient } from '@/src/api/createApiClient';
import { getApiClient } from '@/src/store/community/getApiClient';

import { useAppDispatch } from '../useStore';

export function useApi(): ApiClient {
  const dispatch = useAppDispatch();
  const [api] = useState(() => dispatch(getApiClient()));
  return api;
}

import { v4 } from 'uuid';

export const createFakeRandomIds = () => ({ createUuid: () => v4() });

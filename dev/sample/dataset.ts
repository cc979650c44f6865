import type { Dataset } from '@/domain/travel';

export const SAMPLE_DATASET: Dataset = {
  name: '예시 데이터',
  nameEn: 'Sample data',
  date: '2027-01-01',
  sample: true,
};

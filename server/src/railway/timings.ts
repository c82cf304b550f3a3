export * from '@train-times/core/railway/timings';

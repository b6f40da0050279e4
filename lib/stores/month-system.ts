import type { MonthSystem } from '@/lib/panchang/lunar-month';
import { createAccountStore } from './account-store';

const useMonthSystemStore = createAccountStore<{ monthSystem: MonthSystem }>('monthSystem', 1, {
  monthSystem: 'purnimanta',
});

export function useMonthSystem(): MonthSystem {
  return useMonthSystemStore((state) => state.monthSystem);
}

export function setMonthSystem(monthSystem: MonthSystem) {
  useMonthSystemStore.setState({ monthSystem });
}

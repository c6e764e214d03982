import { getFormatter, type Formatter } from '../format/formatter';
import { useServices } from '../services/services-context';
import { selectCompany } from '../store/account-slice';
import { useAppSelector } from '../store/hooks';

export function useFormatter(): Formatter {
  const timezone = useAppSelector((state) => selectCompany(state).timezone);
  return getFormatter(timezone, useServices().locale);
}

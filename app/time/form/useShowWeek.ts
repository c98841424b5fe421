import { StackActions, useNavigation } from '@react-navigation/native';

import { getWeekOfDate, type LocalDate } from '@/domain/calendar';

/** Returns a function that closes the form and shows the week of `date`. */
export function useShowWeek(): (date: LocalDate) => void {
  const navigation = useNavigation();

  return (date) => {
    const params = { screen: 'Time', params: { week: getWeekOfDate(date) } };
    navigation.dispatch(StackActions.popTo('Tabs', params));
  };
}

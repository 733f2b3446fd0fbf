import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useScope } from '../services/account/context';
import { getShopRequestStore } from '../store/shopRequest.store';

/** Returns to the Shop tab after a tap on the widget or on a notification. */
export const ShopRequestHandler = () => {
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  const requestStore = getShopRequestStore(useScope());
  const { isRequested } = useStore(requestStore);

  useEffect(() => {
    if (isRequested) {
      requestStore.setState({ isRequested: false });
      dismissAll();
      navigation.navigate('Tabs', { screen: 'Shop' }, { pop: true });
    }
  }, [isRequested, requestStore, dismissAll, navigation]);

  return null;
};

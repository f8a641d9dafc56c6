import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelSection, PanelSwitch } from './PanelControls';
import { selectOrder, setOrderStatus } from '../standIns/standInState';
import { standInStore } from '../standIns/standInStore';

export function StoreSection(): ReactNode {
  const state = useStore(standInStore);
  const { setState } = standInStore;
  const orderStatus = selectOrder(state)?.status;

  return (
    <PanelSection title={`App store (${state.account}: ${orderStatus ?? 'no order'})`}>
      <PanelSwitch
        label="Store offline"
        value={state.isStoreOffline}
        onChange={(isStoreOffline) => setState({ isStoreOffline })}
      />
      <PanelSwitch
        label="Next purchase is cancelled"
        value={state.nextPurchaseOutcome === 'cancelled'}
        onChange={(isOn) => setState({ nextPurchaseOutcome: isOn ? 'cancelled' : 'purchased' })}
      />
      <PanelSwitch
        label="Next purchase is pending"
        value={state.nextPurchaseOutcome === 'pending'}
        onChange={(isOn) => setState({ nextPurchaseOutcome: isOn ? 'pending' : 'purchased' })}
      />
      {orderStatus === 'pending' && (
        <PanelButton
          label="Approve the order"
          onPress={() => setOrderStatus(standInStore, 'purchased')}
        />
      )}
      {orderStatus === 'purchased' && (
        <PanelButton
          label="Refund (seen at next foreground)"
          onPress={() => setOrderStatus(standInStore, 'refunded')}
        />
      )}
    </PanelSection>
  );
}

import type { Billing } from '../../src/services';
import type { Simulator } from '../Simulator';

/** An in-memory store, controlled by the `billingResponse` and `proPurchase` fields of the simulator state. */
export function createSimulatedBilling(simulator: Simulator): Billing {
  const assertReachable = (): void => {
    if (simulator.state.billingResponse === 'unreachable') throw new Error('Billing service unavailable');
  };

  return {
    async restore() {
      assertReachable();
      return { pro: simulator.state.proPurchase === 'purchased' };
    },

    async purchase() {
      assertReachable();
      const response = simulator.state.billingResponse;
      if (response === 'cancelled') return response;
      if (response !== 'purchased' && response !== 'pending') throw new Error('Payment declined');
      simulator.world.setState({ proPurchase: response });
      return response;
    },

    async getState() {
      assertReachable();
      return { price: '$2.99', isPending: simulator.state.proPurchase === 'pending' };
    },
  };
}

import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `card` is a `LiveCard` as JSON. Resolves false if the user has turned live activities off. */
export interface Spec extends TurboModule {
    start(card: string): Promise<boolean>;
    /** Leaves this card as the only one, also when the earlier one is gone or came from an earlier launch. */
    update(card: string): Promise<boolean>;
    end(): Promise<void>;
}

/** Null on Android, where a notification plays this part. */
export default TurboModuleRegistry.get<Spec>('HushwallLiveActivity');

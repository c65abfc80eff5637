import type { Tokens } from '../../common/api';

export interface SecureStore {
    read(): Promise<Tokens | null>;
    write(tokens: Tokens): Promise<void>;
    clear(): Promise<void>;
}

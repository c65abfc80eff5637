export interface PushChannel {
    register(): Promise<void>;
    deregister(): Promise<void>;
    /** A message means that the server has something new. */
    onMessage(listener: () => void): () => void;
}

import { createContext, useContext } from 'react';
import type { Services } from '../services/Services';

export const CurrentServices = createContext<Services | null>(null);

export function useServices(): Services {
    const services = useContext(CurrentServices);
    if (!services) {
        throw new Error('No services were provided');
    }
    return services;
}

import { useContext } from 'react';
import { ServicesContext } from '../context/ServicesContext';

export const useServices = () => {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext.');
  }
  return services;
};

export * from './useAction';
export * from './useCommandResult';
export * from './useDisclosure';
export * from './useForm';
export * from './useFormat';
export * from './useNow';
export * from './useCustomerActions';
export * from './useSearch';

// The same screen inside the Projects stack, so Back returns to the service, variable or search.
export { default } from '../../credentials/[credentialId]';

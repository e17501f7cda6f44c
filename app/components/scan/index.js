export * from './Viewfinder';

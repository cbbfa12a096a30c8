// moment's locale files register themselves on import and have no type declarations.
declare module 'moment/locale/*';

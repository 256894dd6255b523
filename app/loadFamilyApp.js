// A phone has all the code at hand, and React would show a lazy part's spinner for 300 ms regardless.
export { default as FamilyApp } from './FamilyApp';

import { create } from 'zustand';

const USUAL_REM = 16;

// A browser has no event for a change of text size, but it resizes a box that is one rem wide.
const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';

const measure = () => ruler.offsetWidth / USUAL_REM;

export const useTextScale = create(measure);

new ResizeObserver(() => useTextScale.setState(measure())).observe(ruler);

import '@/components/entry/register';
import { widget } from '@/device/widget';

// Android starts this file without any screen when she taps the widget.
widget.register();

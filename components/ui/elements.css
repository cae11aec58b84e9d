/* React Native's defaults. :where lets any class override them. */
:where(.view) {
	position: relative;
	z-index: 0;
	display: flex;
	flex-direction: column;
	flex-shrink: 0;
	align-content: flex-start;
	align-items: stretch;
	min-width: 0;
	min-height: 0;
}

:where(.words) {
	position: relative;
	line-height: normal;
	text-align: start;
	white-space: pre-wrap;
	overflow-wrap: break-word;
}

:where(.pressable) {
	cursor: pointer;
	touch-action: manipulation;
}

/* A list would cut off a ring around one of its rows. */
.overflow-hidden .pressable:focus-visible {
	outline-offset: -2px;
}

/* A toast's entrance. */
@media (prefers-reduced-motion: no-preference) {
	.rises {
		animation: rise 150ms ease-out;
	}
}

@keyframes rise {
	from {
		transform: translateY(12px);
	}
}
